import { getAuth } from 'firebase-admin/auth';

export async function isUserDeleted(uid: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users.length === 0;
}
