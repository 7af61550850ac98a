export { openDatabaseAsync as openFile } from 'expo-sqlite';

export const LOCKING_MODE = 'NORMAL';
