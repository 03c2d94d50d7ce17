"""Scores and rephrases what the learner wrote."""

import re

from dev.fake_model.samples import Band, get_band
from dev.fake_model.script import SCRIPT
from dev.fake_model.spanish.corrector import correct_text, is_spanish
from dev.fake_model.spanish.lexicon import find_senses, list_lemmas
from dev.fake_model.spanish.text import split_words
from ojeada.teaching.learner import Scene
from ojeada.tutor.tasks import AssessmentOutput, CorrectionInput, CorrectionOutput

LIMITS_NOTICE = "The sample tutor checks only common subject–verb and gender errors."

# Distinct words that earn the full length score.
ANSWER_WORD_COUNTS: dict[Band, int] = {"A": 5, "B": 10, "C": 16}
DESCRIPTION_WORD_COUNTS: dict[Band, int] = {"A": 12, "B": 24, "C": 36}
BASE_SCORE = 50
LENGTH_SCORE = 42
SCORE_PER_OBJECT = 4

_EXISTING_OPENINGS = ("Pues", "Porque", "Hola", "Gracias", "Sí", "La verdad", "A decir verdad")
_REPHRASINGS = [
    # Spanish drops a subject pronoun that the verb already shows.
    (r"(^|[.!?] )(?:Yo|Nosotros) (?!y\b|también|tampoco|mism|que\b|no[.!])(\w)", r"\1\2"),
    (r"^S[ií] (me gusta)(?=[^,]*$)", r"Sí, \1"),
    (r"(?<!no )(?<!No )\b([Mm]e) gusta(n?) (?:mucho|muchísimo)\b", r"\1 encanta\2"),
    (r"\bmuy buen([oa]s?)\b(?=[.,!])", r"buenísim\1"),
]


def rephrase_text(corrected: str) -> str:
    """Return `corrected` as a native speaker would put it, or unchanged if no rule applies."""
    for pattern, replacement in _REPHRASINGS:
        corrected = re.sub(pattern, replacement, corrected)
    return re.sub(r"(?:^|(?<=[.!?] ))\w", lambda letter: letter[0].upper(), corrected)


def list_mentioned_objects(scene: Scene, text: str) -> list[str]:
    lemmas = list_lemmas(text) | set(split_words(text))
    return [noun for noun in scene.objects if noun.split()[-1] in lemmas]


def _score_length(text: str, expected_word_count: int) -> int:
    share = min(1, len(set(split_words(text))) / expected_word_count)
    return BASE_SCORE + round(LENGTH_SCORE * share)


def _write_object_sentence(nouns: list[str], band: Band) -> str:
    return SCRIPT.bands[band].description_extension.format(objects=" y ".join(nouns))


def _add_opening(answer: str, band: Band) -> str:
    """Open a plain statement with a discourse marker such as `Pues`."""
    senses = find_senses(split_words(answer)[0])
    is_common_word = bool(senses) and senses[0].lemma.islower()
    is_plain_statement = re.fullmatch(r"\w+( \w+){2,}\.", answer) is not None
    if not (is_common_word and is_plain_statement) or answer.startswith(_EXISTING_OPENINGS):
        return answer
    return f"{SCRIPT.bands[band].answer_opening} {answer[0].lower()}{answer[1:]}"


def assess_answer(text: str, band: Band) -> AssessmentOutput:
    if not is_spanish(text):
        return AssessmentOutput(
            is_spanish=False, corrected=text, matches=[], improved="No sé cómo decirlo.", score=0
        )
    corrected = correct_text(text)
    return AssessmentOutput(
        is_spanish=True,
        corrected=corrected.text,
        matches=corrected.matches,
        improved=_add_opening(rephrase_text(corrected.text), band),
        score=_score_length(text, ANSWER_WORD_COUNTS[band]),
    )


def _write_feedback(mentioned_nouns: list[str], missing_nouns: list[str]) -> str:
    praise = f"Good use of {mentioned_nouns[0]}." if mentioned_nouns else "A good start."
    advice = f" Try adding {missing_nouns[0]}." if missing_nouns else ""
    return f"{praise}{advice} {LIMITS_NOTICE}"


def correct_description(document: CorrectionInput) -> CorrectionOutput:
    band = get_band(document.learner.level)
    objects = document.scene.objects
    if not is_spanish(document.text):
        return CorrectionOutput(
            is_spanish=False,
            corrected=document.text,
            matches=[],
            improved=f"En la foto veo {' y '.join(objects[:2])}.",
            score=0,
            feedback=f"Only Spanish can be scored. Try starting with: {', '.join(objects[:3])}.",
        )
    corrected = correct_text(document.text)
    mentioned_nouns = list_mentioned_objects(document.scene, corrected.text)
    missing_nouns = [noun for noun in objects if noun not in mentioned_nouns]
    improved = rephrase_text(corrected.text)
    if len(missing_nouns) >= 2:
        improved += f" {_write_object_sentence(missing_nouns[:2], band)}"
    length_score = _score_length(document.text, DESCRIPTION_WORD_COUNTS[band])
    return CorrectionOutput(
        is_spanish=True,
        corrected=corrected.text,
        matches=corrected.matches,
        improved=improved,
        score=min(100, length_score + SCORE_PER_OBJECT * len(mentioned_nouns)),
        feedback=_write_feedback(mentioned_nouns, missing_nouns),
    )
