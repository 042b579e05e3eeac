import { shareAsync } from 'expo-sharing';

/** Resolves once the share sheet has closed. Neither system says whether the file went anywhere. */
export const shareFile = (address, { name, mimeType }) => shareAsync(address, { mimeType, dialogTitle: name });
