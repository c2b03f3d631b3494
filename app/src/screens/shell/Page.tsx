import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from '../../components/ui';
import { layout } from '../../theme';
import { ConnectionBanner } from './ConnectionBanner';

interface PageProps extends Omit<HeaderProps, 'onBack'> {
  /** One of the five areas: it has no Back, and the tab bar clears the home bar. */
  isArea?: boolean;
  children: ReactNode;
}

/** The frame of a screen: safe area, header, offline banner and reading column. */
export function Page({ isArea, children, ...header }: PageProps) {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: isArea ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.column, insets]}>
      <Header {...header} onBack={isArea ? undefined : () => navigation.goBack()} />
      <ConnectionBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: layout.readingColumn, alignSelf: 'center' },
});
