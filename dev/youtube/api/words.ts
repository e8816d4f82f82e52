/** Lower case, with no accents. Punctuation stays, since it holds the operators. */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reads `q`: every term must match, `a|b` is either, `-a` is not, and quotes hold a phrase. */
export function matcherFor(q: string): (text: string) => boolean {
  const joined = fold(q).replace(/\s*\|\s*/g, '|');
  const terms = (joined.match(/("[^"]*"|[^\s,"])+/g) ?? []).map((term) => ({
    wanted: !term.startsWith('-'),
    choices: term.replace(/^-|"/g, '').split('|').filter(Boolean),
  }));
  return (text) => {
    const folded = fold(text);
    return terms.every(
      ({ wanted, choices }) => choices.some((choice) => folded.includes(choice)) === wanted,
    );
  };
}
