import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { Scroll } from '../../components/ui';
import type { RootParams } from '../../navigation/params';
import { Page } from '../shell/Page';
import { ScanPanel } from './ScanPanel';

/** It gives way to what it opens, or Back would scan the code that is still in view and open it again. */
export function ScannerScreen() {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  return (
    <Page title="Scanner">
      <Scroll>
        <ScanPanel
          onProduct={({ id }) => navigation.isFocused() && navigation.replace('Product', { id })}
          onCreate={(barcode) => navigation.replace('NewProduct', { barcode })}
        />
      </Scroll>
    </Page>
  );
}
