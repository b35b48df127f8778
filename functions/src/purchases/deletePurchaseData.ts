import { getTransactionRecords } from './transactionRecords';

/** A paid consumable cannot be replayed afterwards, because no account has its account token. */
export async function deletePurchaseData(uid: string): Promise<void> {
  const records = await getTransactionRecords().where('uid', '==', uid).get();
  await Promise.all(records.docs.map((record) => record.ref.delete()));
}
