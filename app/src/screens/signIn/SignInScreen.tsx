import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { authApi, ROLES } from '@support/domain';
import { Doorway } from '../../components/shell/Doorway';
import { Button, Notice } from '../../components/ui';
import { PRODUCT_NAME } from '../../config';
import { sessionClient, signIn, useAccount, useSession } from '../../stores/session';
import { ServerAddressScreen } from './ServerAddressScreen';

function useIsStandIn(origin: string | null): boolean {
  const [standInOrigin, setStandInOrigin] = useState<string | null>();
  useEffect(() => {
    if (!origin) return;
    void sessionClient(null)
      .call(authApi.health, {})
      .then(({ isStandIn }) => isStandIn && setStandInOrigin(origin))
      // Signing in reports a server that is out of reach.
      .catch(() => undefined);
  }, [origin]);
  return standInOrigin === origin;
}

export function SignInScreen() {
  const { origin, isSigningIn, signInError } = useSession();
  const hasExpired = useAccount(({ user }) => user !== null);
  const isStandIn = useIsStandIn(origin);
  const [isChangingServer, setIsChangingServer] = useState(false);

  if (!origin || isChangingServer)
    return <ServerAddressScreen origin={origin} onDone={() => setIsChangingServer(false)} />;

  const welcome = isStandIn
    ? 'A sample shop to try. Nothing is stored.'
    : 'Your team’s inbox, orders and stock.';
  return (
    <Doorway
      title={PRODUCT_NAME}
      hint={hasExpired ? 'Your session ended. Sign in to carry on where you were.' : welcome}
    >
      {signInError && <Notice tone="rust" text={signInError} />}
      {isStandIn ? (
        ROLES.map((role) => (
          <Button
            key={role}
            variant={role === 'agent' ? 'brand' : 'outline'}
            label={`Sign in as ${role}`}
            isDisabled={isSigningIn}
            onPress={() => void signIn(() => ({ role }))}
          />
        ))
      ) : (
        <Button variant="brand" label="Sign in" isPending={isSigningIn} onPress={() => void signIn()} />
      )}
      {Platform.OS !== 'web' && (
        <Button
          variant="text"
          isCompact
          label={`Server: ${new URL(origin).host}`}
          onPress={() => setIsChangingServer(true)}
        />
      )}
    </Doorway>
  );
}
