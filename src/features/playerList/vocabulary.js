// The only words that the parser knows, in the folded form of foldText. All else is structure.
import { foldText } from '../players/searchPlayers.js';

const createWordSet = (text) => new Set(text.trim().split(/\s+/));

const GOALKEEPER_WORDS = createWordSet(`
  gk gks goal goalie goalies goalkeeper goalkeepers keeper keepers
  gol goleiro goleiros goleira goleiras gr guardaredes
  arquero arqueros arquera arqueras portero porteros portera porteras golero goleros
  gardien gardiens gardienne portiere portieri torwart torhuter doelman
  kaleci kaleciler bramkarz bramkarze kiper вратарь вратари
`);

const NAME_HEADING_WORDS = createWordSet(`
  name names player players nome nomes jogador jogadores atleta nombre nombres jugador jugadores
  nom joueur joueurs giocatore giocatori spieler naam speler isim oyuncu imie nama имя игрок
`);

const WORD_PATTERN = /guarda[ -]redes|[\p{L}\p{M}\p{N}]+/giu;

const foldWord = (word) => foldText(word).replace(/[ -]/, '');

/** Returns the folded words of `text`. */
export function listWords(text) {
  return (text.match(WORD_PATTERN) ?? []).map(foldWord);
}

export function hasGoalkeeperMark(text) {
  return text.includes('🧤') || listWords(text).some((word) => GOALKEEPER_WORDS.has(word));
}

export function hasOnlyGoalkeeperWords(text) {
  const words = listWords(text);
  return words.length > 0 && words.every((word) => GOALKEEPER_WORDS.has(word));
}

export function removeGoalkeeperWords(text) {
  return text.replace(WORD_PATTERN, (word) => (GOALKEEPER_WORDS.has(foldWord(word)) ? '' : word));
}

/** Returns 2 for a heading such as "Player name", 1 for "Your name" or "Team name", otherwise 0. */
export function scoreNameHeading(text) {
  if (/\d/.test(text)) return 0;
  const words = listWords(text);
  if (NAME_HEADING_WORDS.has(words[0])) return 2;
  return words.at(-1) === 'name' ? 1 : 0;
}

export function hasOnlyNameHeadingWords(text) {
  return listWords(text).every((word) => NAME_HEADING_WORDS.has(word));
}
