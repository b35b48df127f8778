export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}
