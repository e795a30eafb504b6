import { enqueue } from '../core/jobs.js';
import { removeFilesOf } from './fileStorage.js';

export { routes } from './routes.js';

export const tasks = {
  remove_files: ({ settings }, { ownerId }) => removeFilesOf(settings, ownerId),
};

export async function erase({ db, settings, user }) {
  db.afterCommit(() => removeFilesOf(settings, user.id));
  // The job tries again if the folder is away or the process dies first.
  await enqueue(db, 'remove_files', { ownerId: user.id });
}
