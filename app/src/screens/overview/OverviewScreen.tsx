import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { creditsLeft, formatMoney, type Permission } from '@support/domain';
import { FigureCard, type FigureCardProps } from '../../components/overview/FigureCard';
import { Notice, Text } from '../../components/ui';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useOverview } from '../../hooks/useOverview';
import type { RootParams, TabParams } from '../../navigation/params';
import { space } from '../../theme';
import { AreaScroll } from '../shell/AreaScroll';
import { Page } from '../shell/Page';

export function OverviewScreen() {
  const navigation = useNavigation<NavigationProp<TabParams & RootParams>>();
  const can = useCan();
  const name = useMembership((membership) => membership.name);
  const currency = useMembership((membership) => membership.currency);
  const credits = useMembership(creditsLeft);
  const { data, problem, refresh } = useOverview();
  const { conversations, ordersToday, lowStock } = data ?? {};
  const openToday = () => navigation.navigate('Orders', { filter: 'today' });

  const cards: (FigureCardProps & { permission: Permission })[] = [
    {
      permission: 'conversations.work',
      label: 'Open',
      icon: 'chatbubbles-outline',
      figure: conversations?.open.toLocaleString(),
      onPress: () => navigation.navigate('Inbox', { chip: 'open' }),
    },
    {
      permission: 'conversations.work',
      label: 'Unassigned',
      icon: 'person-outline',
      accent: conversations?.unassigned ? 'amber' : undefined,
      figure: conversations?.unassigned.toLocaleString(),
      onPress: () => navigation.navigate('Inbox', { chip: 'unassigned' }),
    },
    {
      permission: 'orders.read',
      label: 'Orders today',
      icon: 'receipt-outline',
      figure: ordersToday?.count.toLocaleString(),
      onPress: openToday,
    },
    {
      permission: 'orders.read',
      label: 'Revenue today',
      icon: 'cash-outline',
      figure: ordersToday ? formatMoney(ordersToday.revenueCents, currency) : undefined,
      onPress: openToday,
    },
    {
      permission: 'products.read',
      label: 'Low stock',
      icon: 'alert-circle-outline',
      accent: lowStock ? 'amber' : undefined,
      figure: lowStock?.toLocaleString(),
      onPress: () => navigation.navigate('Products', { filter: 'low-stock' }),
    },
    {
      permission: 'suggestions.review',
      label: 'Credits left',
      icon: 'sparkles-outline',
      accent: credits > 0 ? 'sage' : 'amber',
      figure: credits.toLocaleString(),
      onPress: can('billing.read') ? () => navigation.navigate('Billing') : undefined,
    },
  ];
  const shown = cards.filter(({ permission }) => can(permission));

  return (
    <Page isArea title="Overview">
      {problem && (
        <Notice
          isBanner
          tone="rust"
          text={problem}
          action={{ label: 'Retry', onPress: () => void refresh() }}
        />
      )}
      <AreaScroll>
        <Text color="muted" style={styles.name}>
          {shown.length > 0 ? name : `${name} has no features with figures. An owner can switch them on.`}
        </Text>
        <View style={styles.cards}>
          {shown.map((card) => (
            <FigureCard key={card.label} {...card} />
          ))}
        </View>
      </AreaScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: space.gutter },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.gutter },
});
