import { render } from 'preact';
import { Chat } from './Chat';
import { openMemory } from './memory';

openMemory(() => render(<Chat />, document.body));
