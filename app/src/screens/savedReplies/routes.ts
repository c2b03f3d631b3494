import type { Screens } from '../../navigation/params';
import { SavedRepliesScreen } from './SavedRepliesScreen';
import { NewSavedReplyScreen, SavedReplyScreen } from './SavedReplyScreen';

export type SavedReplyParams = {
  SavedReplies: undefined;
  NewSavedReply: undefined;
  SavedReply: { id: string };
};

const permission = 'savedReplies.manage';

export const savedReplyScreens: Screens<SavedReplyParams> = {
  SavedReplies: {
    path: 'saved-replies',
    title: 'Saved replies',
    component: SavedRepliesScreen,
    permission,
    menu: { group: 'Support', icon: 'flash-outline' },
  },
  NewSavedReply: {
    path: 'saved-replies/new',
    title: 'New saved reply',
    component: NewSavedReplyScreen,
    permission,
  },
  SavedReply: { path: 'saved-replies/:id', title: 'Saved reply', component: SavedReplyScreen, permission },
};
