const ALPHABET = ' abcdefghijklmnopqrstuvwxyz';

/** Every text that is one missing, extra, wrong or swapped letter away from `text`. */
export function oneEditFrom(text: string): string[] {
  const typed = [...text];
  // The letters typed stand in for the alphabet of any other script.
  const letters = new Set([...ALPHABET, ...typed]);
  const edits = new Set<string>();
  for (const [at, letter] of typed.entries()) {
    const before = typed.slice(0, at).join('');
    const next = typed[at + 1] ?? '';
    const rest = typed.slice(at + 2).join('');
    edits.add(before + next + rest).add(before + next + letter + rest);
    for (const other of letters) {
      edits.add(before + other + next + rest).add(before + other + letter + next + rest);
    }
  }
  edits.delete(text);
  return [...edits];
}
