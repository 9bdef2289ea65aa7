const GENERIC_WORD_PATTERN =
  /\b(mount|mountain|mt|mont|monte|pic|pico|piz|pizzo|peak|cerro|cima|punta|gunung|jbel|jebel|djebel|de|del|dels|della|di|du|des|la|le|el|the|[dl](?='))\b/g;

/** Returns the form in which two spellings of a name are equal: Pic de Comapedrosa, Coma Pedrosa. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/ヶ/g, 'ケ')
    .replace(GENERIC_WORD_PATTERN, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
