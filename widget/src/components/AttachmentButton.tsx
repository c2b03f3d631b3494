import { useEffect, useState } from 'preact/hooks';
import { formatFileSize, type Attachment } from '@support/domain';
import { api } from '../api';
import { Icon } from './Icon';

const SAVE_GRACE_MS = 60_000;

interface AttachmentButtonProps {
  attachment: Attachment;
  token: string;
}

/** Files are fetched with the visitor's token, which a plain link or image could not send. */
export function AttachmentButton({ attachment: { id, name, size, image }, token }: AttachmentButtonProps) {
  const [thumbnail, setThumbnail] = useState<string | null | undefined>(image ? undefined : null);
  const [hasFailed, setHasFailed] = useState(false);
  const isPhoto = image !== null;

  useEffect(() => {
    if (!isPhoto) return;
    const url = api.download(token, id, '/thumbnail').then(URL.createObjectURL, () => null);
    void url.then(setThumbnail);
    return () => void url.then((made) => made && URL.revokeObjectURL(made));
  }, [token, id, isPhoto]);

  async function download(): Promise<void> {
    const href = await api.download(token, id, '').then(URL.createObjectURL, () => null);
    setHasFailed(!href);
    if (!href) return;
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), SAVE_GRACE_MS);
  }

  return (
    <>
      {image && thumbnail !== null ? (
        <button
          type="button"
          className="photo"
          aria-label={`Download ${name}`}
          style={{ aspectRatio: `${image.width} / ${image.height}` }}
          onClick={download}
        >
          {thumbnail && <img src={thumbnail} alt={name} />}
        </button>
      ) : (
        <button
          type="button"
          className="file"
          aria-label={`Download ${name}, ${formatFileSize(size)}`}
          onClick={download}
        >
          <Icon name="file" />
          <span>{name}</span>
          <small className="hint">{formatFileSize(size)}</small>
        </button>
      )}
      {hasFailed && (
        <p className="problem" role="alert">
          Could not download it. Try again.
        </p>
      )}
    </>
  );
}
