/** A reply that a test holds back: `asked` resolves when the app calls for it. */
export function held<Reply>() {
  let release!: (reply: Reply) => void;
  let notice!: () => void;
  const released = new Promise<Reply>(resolve => (release = resolve));
  const asked = new Promise<void>(resolve => (notice = resolve));
  const reply = (): Promise<Reply> => {
    notice();
    return released;
  };
  return {asked, reply, release};
}
