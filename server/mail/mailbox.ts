const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** The inbox that receives the lowercase `email`: without a `+` suffix, and at Gmail without dots. */
export function getMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const name = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}
