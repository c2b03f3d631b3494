import type { ChannelFields, ChannelSetup, ChannelType, CustomerMessage } from '@support/domain';
import { perServer, type Scope, type Services, type StoredFile } from '../../core';
import type { StoreSettings } from './commands';
import type { ChannelRow } from './queries';

/** One reply, with all that a channel may know of it. */
export interface Parcel {
  channel: ChannelRow;
  recipient: string;
  message: CustomerMessage;
  files: (StoredFile & { name: string })[];
}

/** What a type of channel adds to the plain record. Web chat needs none. */
export interface ChannelDriver {
  /** The request fields that make up its settings. */
  fields: readonly string[];
  /** Checks and tries the settings of a new channel, or a change to `current`'s, before any transaction. */
  prepare(scope: Scope, input: ChannelFields, current?: ChannelRow): Promise<StoreSettings>;
  describe(scope: Scope, channel: ChannelRow): Promise<ChannelSetup>;
  /** Throws a `SendFailure` when the reply did not go out. */
  send(scope: Scope, parcel: Parcel): Promise<void>;
}

/** Its message is shown under the reply. */
export class SendFailure extends Error {
  constructor(
    message: string,
    /** Another try cannot help. */
    readonly isFinal: boolean,
  ) {
    super(message);
  }
}

/** Drivers use conversations, which use this module, so they add themselves as the server starts. */
const drivers = perServer(() => new Map<ChannelType, ChannelDriver>());

export function addDriver(services: Services, types: readonly ChannelType[], driver: ChannelDriver): void {
  for (const type of types) drivers(services).set(type, driver);
}

export const driverOf = ({ services }: Scope, type: ChannelType) => drivers(services).get(type);
