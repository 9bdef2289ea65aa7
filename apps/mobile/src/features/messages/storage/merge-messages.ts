import type { Message } from '@hiking/api/messages';

/**
 * Returns `sortedMessages` with `changedMessages`, in sequence order. Of two versions of a message,
 * it keeps the one with the higher revision. It takes linear time in the length of `sortedMessages`.
 */
export function mergeMessages(
  sortedMessages: readonly Message[],
  changedMessages: readonly Message[],
): readonly Message[] {
  if (changedMessages.length === 0) return sortedMessages;
  const changedNumbers = changedMessages.map(({ sequenceNumber }) => sequenceNumber);
  const startIndex = countMessagesBefore(sortedMessages, Math.min(...changedNumbers));
  const endIndex = countMessagesBefore(sortedMessages, Math.max(...changedNumbers) + 1);

  const versions = [...changedMessages, ...sortedMessages.slice(startIndex, endIndex)];
  versions.sort((first, second) => first.revision - second.revision);
  const latestVersions = [...new Map(versions.map((message) => [message.id, message])).values()];
  latestVersions.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  return sortedMessages.slice(0, startIndex).concat(latestVersions, sortedMessages.slice(endIndex));
}

function countMessagesBefore(sortedMessages: readonly Message[], sequenceNumber: number): number {
  return sortedMessages.findLastIndex((message) => message.sequenceNumber < sequenceNumber) + 1;
}
