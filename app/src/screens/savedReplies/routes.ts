import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';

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
    component: secondary('SavedRepliesScreen'),
    permission,
    menu: { group: 'Support', icon: 'flash-outline' },
  },
  NewSavedReply: {
    path: 'saved-replies/new',
    title: 'New saved reply',
    component: secondary('NewSavedReplyScreen'),
    permission,
  },
  SavedReply: {
    path: 'saved-replies/:id',
    title: 'Saved reply',
    component: secondary('SavedReplyScreen'),
    permission,
  },
};
