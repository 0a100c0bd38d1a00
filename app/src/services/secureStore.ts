import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const serviceOf = (name: string): string => `app.vanbook.${name}`;

/** Null means that there is no such secret. A locked or failing keychain throws. */
export async function readSecret(name: string): Promise<string | null> {
  try {
    const found = await getGenericPassword({ service: serviceOf(name) });
    return found ? found.password : null;
  } catch (cause) {
    throw new Error(
      "This phone's secure storage could not be read. Unlock the phone and try again.",
      { cause },
    );
  }
}

export async function writeSecret(name: string, value: string): Promise<void> {
  const written = await setGenericPassword(name, value, {
    service: serviceOf(name),
    // Background sync runs while the phone is locked in a pocket.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  // Some Android keystores take a value that they cannot give back.
  if (!written || (await readSecret(name)) !== value) {
    throw new Error("This phone's secure storage could not save. Try again.");
  }
}

export async function deleteSecret(name: string): Promise<void> {
  await resetGenericPassword({ service: serviceOf(name) });
}
