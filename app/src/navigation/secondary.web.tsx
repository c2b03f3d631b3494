import type { ComponentType } from 'react';
import { create } from 'zustand';
import { EmptyState, Skeleton } from '../components/ui';

type SecondaryScreens = typeof import('../screens/secondaryScreensOnWeb');

/** Not `React.lazy`, which holds back a screen's first showing even when its code is already here. */
const useDownload = create<{ screens?: SecondaryScreens; hasFailed?: boolean }>(() => ({}));

export function loadSecondaryScreens(): void {
  import('../screens/secondaryScreensOnWeb').then(
    (screens) => useDownload.setState({ screens }),
    () => useDownload.setState({ hasFailed: true }),
  );
}

export function secondary<Name extends keyof SecondaryScreens>(name: Name): SecondaryScreens[Name] {
  return function Secondary(props?: object) {
    const { screens, hasFailed } = useDownload();
    const Screen = screens?.[name] as ComponentType | undefined;
    if (Screen) return <Screen {...props} />;
    if (!hasFailed) return <Skeleton />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not loaded"
        hint="This screen could not be fetched."
        action={{ label: 'Reload', onPress: () => location.reload() }}
      />
    );
  };
}
