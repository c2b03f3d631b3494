import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

/** The camera's frame, which keeps its place while the camera starts. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  frame: { height: 240, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.raised },
}));
