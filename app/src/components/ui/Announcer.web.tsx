const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
} as const;

export function Announcer({ text }: { text: string }) {
  return (
    <div role="status" style={UNSEEN}>
      {text}
    </div>
  );
}
