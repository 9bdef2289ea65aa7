export class FakeEmailSender {
  emails = [];
  isFailing = false;

  async sendEmail(email) {
    if (this.isFailing) throw new Error('FakeEmailSender.isFailing is true');
    this.emails.push(email);
  }
}
