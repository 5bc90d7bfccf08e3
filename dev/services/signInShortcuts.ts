import type { SignInShortcut } from '../../src/services/platform';
import { DEMO_EMAILS, DEMO_PASSWORD } from '../constants';

export const signInShortcuts: SignInShortcut[] = [
  { label: 'Demo', email: DEMO_EMAILS.demo, password: DEMO_PASSWORD },
  { label: 'Empty', email: DEMO_EMAILS.empty, password: DEMO_PASSWORD },
  { label: 'Full', email: DEMO_EMAILS.full, password: DEMO_PASSWORD },
];
