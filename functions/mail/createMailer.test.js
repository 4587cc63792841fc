import { delay, range } from 'es-toolkit';
import nodemailer from 'nodemailer';

import { createMailer } from './createMailer.js';

jest.mock('nodemailer', () => ({ createTransport: jest.fn() }));

/** Sends `mailCount` mails at once through a transport's `sendMail`, and counts those accepted. */
async function countAcceptedMails(sendMail, mailCount) {
  nodemailer.createTransport.mockReturnValue({ sendMail });
  const mailer = createMailer({ smtpUrl: 'smtp://smtp.test', fromAddress: 'sender@example.com' });
  const results = await Promise.allSettled(
    range(mailCount).map((index) => mailer.sendMail({ to: `worker${index}@example.com` })),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

describe('createMailer', () => {
  it('delivers 30 simultaneous mails when the server allows 3 connections', async () => {
    let connectionCount = 0;
    async function sendMail() {
      if (connectionCount === 3) throw new Error('432 concurrent connections limit exceeded');
      connectionCount += 1;
      await delay(1);
      connectionCount -= 1;
    }

    expect(await countAcceptedMails(sendMail, 30)).toBe(30);
  });

  it('delivers a queued mail after every earlier mail fails', async () => {
    async function sendMail({ to }) {
      if (to !== 'worker3@example.com') throw new Error('550 mailbox unavailable');
    }

    expect(await countAcceptedMails(sendMail, 4)).toBe(1);
  });
});
