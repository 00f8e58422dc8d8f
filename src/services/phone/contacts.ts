import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import { selectContact } from 'react-native-select-contact';
import type { Contacts } from '../contacts';

/** A number's label comes in the phone's language. */
const MOBILE = /mobile|iphone|मोबाइल/i;

export const contacts: Contacts = {
  async pick() {
    // iOS's picker runs outside the app and needs no permission.
    if (
      Platform.OS === 'android' &&
      (await request(PERMISSIONS.ANDROID.READ_CONTACTS)) !== 'granted'
    )
      return { status: 'denied' };

    const picked = await selectContact();
    if (!picked) return { status: 'cancelled' };
    const { name, phones } = picked;
    const phone = phones.find(({ type }) => MOBILE.test(type)) ?? phones[0];
    return {
      status: 'picked',
      // Android leaves out the name of a contact that is only a number.
      contact: { name: (name ?? '').trim(), phone: phone?.number },
    };
  },
};
