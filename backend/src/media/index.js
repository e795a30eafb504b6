import { enqueue } from '../core/jobs.js';
import { deleteOrphanFiles, deleteUnusedUploads } from './cleanup.js';
import { removeOwnerFiles } from './fileStorage.js';

export { routes } from './routes.js';

export const tasks = {
  remove_files: ({ settings }, { ownerId }) => removeOwnerFiles(settings, ownerId),
  cleanup_uploads: deleteUnusedUploads,
  cleanup_orphan_files: deleteOrphanFiles,
};

export const schedule = [
  '20 3 * * * cleanup_uploads ?max=3',
  '50 3 * * 0 cleanup_orphan_files ?max=3',
];

export async function erase({ db, settings, user }) {
  db.afterCommit(() => removeOwnerFiles(settings, user.id));
  // The job tries again if storage is unavailable or the process exits first.
  await enqueue(db, 'remove_files', { ownerId: user.id });
}
