import { FlowScreen } from './FlowScreen';
import { SavedScreen } from './SavedScreen';

export const screens = {
  Flow: { component: FlowScreen, path: 'flow' },
  Saved: { component: SavedScreen, path: 'saved' },
};
