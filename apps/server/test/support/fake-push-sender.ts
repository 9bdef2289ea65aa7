export class FakePushSender {
  /** The accepted pushes. */
  pushes = [];
  /** Every call, including those that failed. */
  attempts = [];
  failingTokens = new Set();
  invalidTokens = new Set();

  async sendPush(push) {
    this.attempts.push(push);
    if (this.failingTokens.has(push.token)) throw new Error('failingTokens contains the token');
    if (this.invalidTokens.has(push.token)) return 'invalidToken';
    this.pushes.push(push);
    return 'accepted';
  }

  listPushes(token) {
    return this.pushes.filter((push) => push.token === token);
  }
}
