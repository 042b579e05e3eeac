// The ledger opens while the router starts.
import '@expo/metro-runtime';
import 'expo';
import { openSession } from './src/hooks/session';

openSession();
require('expo-router/entry');
