import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../navigation/params';
import { ConversationPane } from './ConversationPane';

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  const navigation = useNavigation();
  return <ConversationPane key={params.id} id={params.id} onClose={() => navigation.goBack()} />;
}
