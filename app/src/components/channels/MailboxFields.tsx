import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IMAPS_PORT, SMTPS_PORT, type ChannelFields } from '@support/domain';
import { space } from '../../theme';
import { FormField } from '../form';
import { Text } from '../ui';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const SERVERS = [
  { protocol: 'IMAP', host: 'imapHost', port: 'imapPort' },
  { protocol: 'SMTP', host: 'smtpHost', port: 'smtpPort' },
] as const;

export function MailboxFields({ control }: { control: Control<ChannelFields> }) {
  return (
    <>
      <FormField control={control} name="address" label="E-mail address" inputMode="email" {...VERBATIM} />
      <FormField
        control={control}
        name="username"
        label="User name"
        hint="Leave it blank if it is the address."
        {...VERBATIM}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="Many providers ask for an app password. It is stored encrypted and never shown."
        secureTextEntry
        {...VERBATIM}
        autoComplete="new-password"
      />
      {SERVERS.map(({ protocol, host, port }) => (
        <View key={protocol} style={styles.server}>
          <View style={styles.host}>
            <FormField
              control={control}
              name={host}
              label={`${protocol} server`}
              placeholder={`${protocol.toLowerCase()}.example.com`}
              inputMode="url"
              {...VERBATIM}
            />
          </View>
          <View style={styles.port}>
            <FormField control={control} name={port} label={`${protocol} port`} inputMode="numeric" />
          </View>
        </View>
      ))}
      <Text variant="secondary" color="muted">
        Ports {IMAPS_PORT} and {SMTPS_PORT} use TLS, and any other STARTTLS. Both servers are tried before the
        mailbox is saved. Only mail that arrives after connecting comes in.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  server: { flexDirection: 'row', gap: space.sm },
  host: { flex: 1 },
  port: { width: 88 },
});
