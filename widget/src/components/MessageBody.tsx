import { splitLinks } from '@support/domain';

export function MessageBody({ text }: { text: string }) {
  if (!text) return null;
  return (
    <p className="body" dir="auto">
      {splitLinks(text).map((part, index) =>
        part.isLink ? (
          <a key={index} href={part.text} target="_blank" rel="noreferrer">
            {part.text}
          </a>
        ) : (
          part.text
        ),
      )}
    </p>
  );
}
