import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { activity } from '@support/domain';
import { RecordList, Row } from '../../components/ui';
import { useList } from '../../hooks/useServerData';
import { formatMoment } from '../../utils/time';
import { Page } from '../shell/Page';
import { describeEntry } from './activitySubjects';

export function ActivityScreen() {
  const navigation = useNavigation();
  const list = useList(activity, {});
  // The navigator holds only the screens that this member has on this device.
  const screens = useNavigationState((state) => state.routeNames);

  return (
    <Page title="Activity">
      <RecordList
        list={list}
        extraData={screens}
        empty={{
          icon: 'pulse-outline',
          title: 'Nothing has happened yet',
          hint: 'What your team and customers do shows here, newest first.',
        }}
        renderItem={({ item }) => {
          const { icon, target } = describeEntry(item);
          const open =
            target && screens.includes(target.screen)
              ? () => navigation.dispatch(CommonActions.navigate(target.screen, target.params))
              : undefined;
          return (
            <Row
              icon={icon}
              title={item.summary}
              titleLines={0}
              detail={formatMoment(item.at)}
              onPress={open}
            />
          );
        }}
      />
    </Page>
  );
}
