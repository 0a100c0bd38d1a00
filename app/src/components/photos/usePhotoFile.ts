import { useEffect, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { photoUri } from '../../services/photoFiles';
import { fetchPhoto } from '../../usecases/site/fetchPhoto';
import { messageOf } from '../ui';

/** Neither, while it loads. */
interface PhotoFile {
  uri?: string;
  problem?: string;
}

const NOT_HERE = 'It will download when you are back online.';

/** Downloads the photo if need be, and tries again when the connection returns. */
export function usePhotoFile(id: string): PhotoFile {
  const online = useOnline();
  const [file, setFile] = useState<PhotoFile & { id: string }>();
  useEffect(() => {
    let wanted = true;
    void (online ? fetchPhoto(id) : photoUri(id))
      .then(
        uri => (uri ? { uri } : { problem: NOT_HERE }),
        error => ({ problem: messageOf(error) }),
      )
      .then(found => wanted && setFile({ ...found, id }));
    return () => {
      wanted = false;
    };
  }, [id, online]);
  return file?.id === id ? file : {};
}
