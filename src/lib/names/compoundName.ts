/** "Chamonix-Mont-Blanc" is one name, and so is "Punkt 12/3". */
const DIVIDER = /(?:\s+[-–—|]\s+|\s*[/;]\s*)(?![\s\d])/;

/** "Mont Blanc - Monte Bianco" gives both names. Dividers inside brackets do not count. */
export function nameParts(name: string): string[] {
  const parts = name.split(DIVIDER).filter(part => part !== '');
  const cutsBrackets = parts.some(
    part => part.includes('(') !== part.includes(')'),
  );
  return parts.length === 0 || cutsBrackets ? [name] : parts;
}
