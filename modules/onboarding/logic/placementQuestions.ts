import type { Level } from '@/lib/api/schema';

export interface PlacementQuestion {
  level: Level;
  /** The sentence on either side of the gap. */
  before: string;
  after: string;
  /** In alphabetical order, which says nothing about the answer. */
  options: string[];
  answer: string;
}

function createQuestion(
  level: Level,
  sentence: string,
  answer: string,
  distractors: string[],
): PlacementQuestion {
  const [before = '', after = ''] = sentence.split('_');
  return { level, before, after, answer, options: [answer, ...distractors].sort() };
}

/** Each level has as many questions as a placement can ask at that level. */
export const PLACEMENT_QUESTIONS: PlacementQuestion[] = [
  createQuestion('A1', 'Hola, me _ Ana.', 'llamo', ['llama', 'llamas', 'soy']),
  createQuestion('A1', 'Mi hermano _ veinte años.', 'tiene', ['es', 'está', 'hay']),
  createQuestion('A1', 'Nosotros _ en Madrid.', 'vivimos', ['vive', 'viven', 'vivo']),
  createQuestion('A1', 'Las flores son _.', 'rojas', ['roja', 'rojo', 'rojos']),
  createQuestion('A2', 'Ayer yo _ al cine con mis amigos.', 'fui', ['fue', 'ido', 'iré']),
  createQuestion('A2', 'A mis padres _ gusta viajar.', 'les', ['le', 'los', 'se']),
  createQuestion('A2', 'De niña, Eva _ al parque todos los días.', 'iba', ['irá', 'ido', 'vaya']),
  createQuestion('B1', 'Espero que mañana _ buen tiempo.', 'haga', ['hace', 'hacer', 'hizo']),
  createQuestion('B1', 'Cuando llegamos, la película ya _.', 'había empezado', [
    'empezando',
    'empiece',
    'haya empezado',
  ]),
  createQuestion('B2', 'Si lo _, te habría llamado.', 'hubiera sabido', [
    'habré sabido',
    'haya sabido',
    'sabría',
  ]),
  createQuestion('B2', 'Me habla como si yo _ un niño.', 'fuera', ['sea', 'seré', 'sería']),
  createQuestion('C1', 'De _ el billete antes, habría pagado la mitad.', 'haber comprado', [
    'había comprado',
    'habría comprado',
    'hubiera comprado',
  ]),
  createQuestion('C2', 'Firmó el contrato a _ de que saldría perdiendo.', 'sabiendas', [
    'ciegas',
    'hurtadillas',
    'tientas',
  ]),
];
