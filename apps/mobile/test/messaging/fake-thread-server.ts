import { ApiError } from '@hiking/api/errors';
import {
  deleteMessageEndpoint,
  listOlderMessagesEndpoint,
  listThreadChangesEndpoint,
  markThreadReadEndpoint,
  MESSAGE_PAGE_SIZE,
  sendMessageEndpoint,
} from '@hiking/api/messages';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';
import { FakeApiServer } from '../fakes/api-server';
import { buildUser } from '../test-session';
import { buildMessage } from './build-message';

function getMessageId(url) {
  return url.pathname.split('/').at(-1);
}

/** Answers the message endpoints for one thread. */
export class FakeThreadServer extends FakeApiServer {
  messages = [];
  revision = 0;
  readSequenceNumber = 0;
  isSuspended = false;
  hasAcceptedTerms = true;
  maxReplayedChanges = Infinity;

  constructor(messageCount = 0) {
    super();
    this.addMessages(messageCount);
    this.setHandler(listThreadChangesEndpoint, ({ url }) =>
      this.listChanges(url.searchParams.get('afterRevision')),
    );
    this.setHandler(listOlderMessagesEndpoint, ({ url }) => ({
      messages: this.messages
        .slice(0, url.searchParams.get('beforeSequenceNumber') - 1)
        .slice(-MESSAGE_PAGE_SIZE),
    }));
    this.setHandler(sendMessageEndpoint, ({ url, body }) =>
      this.postMessage(getMessageId(url), body),
    );
    this.setHandler(deleteMessageEndpoint, ({ url }) => void this.deleteMessage(getMessageId(url)));
    this.setHandler(markThreadReadEndpoint, ({ body }) => {
      this.readSequenceNumber = body.sequenceNumber;
    });
    this.setHandler(acceptContentTermsEndpoint, () => {
      this.hasAcceptedTerms = true;
    });
  }

  addMessage(overrides) {
    this.messages.push(
      buildMessage(this.messages.length + 1, { revision: ++this.revision, ...overrides }),
    );
    return this.messages.at(-1);
  }

  addMessages(messageCount) {
    return Array.from({ length: messageCount }, () => this.addMessage());
  }

  deleteMessage(id) {
    const message = this.messages.find((other) => other.id === id);
    return (
      message && Object.assign(message, { text: '', isDeleted: true, revision: ++this.revision })
    );
  }

  postMessage(id, { text }) {
    if (!this.hasAcceptedTerms)
      return new ApiError('termsNotAccepted', 'hasAcceptedTerms is false');
    if (this.isSuspended) return new ApiError('postingSuspended', 'isSuspended is true');
    return (
      this.messages.find((message) => message.id === id) ??
      this.addMessage({ id, text, userId: buildUser().id })
    );
  }

  listChanges(afterRevision) {
    const { revision, readSequenceNumber } = this;
    const isReset = afterRevision === null || revision - afterRevision > this.maxReplayedChanges;
    const messages = isReset
      ? this.messages.slice(-MESSAGE_PAGE_SIZE)
      : this.messages.filter((message) => message.revision > afterRevision);
    return { messages, isReset, revision, readSequenceNumber, hasMore: false };
  }
}
