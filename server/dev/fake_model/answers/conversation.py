"""Replies in a lesson's conversation and in the chat: a reaction, then a new question."""

import re
from collections.abc import Iterator

from dev.fake_model.answers.assessment import assess_answer, list_mentioned_objects, rephrase_text
from dev.fake_model.samples import Band, Utterance, get_band, select_lesson
from dev.fake_model.script import SCRIPT, Subject
from dev.fake_model.spanish.corrector import correct_text, is_spanish
from dev.fake_model.spanish.lexicon import (
    Sense,
    find_sense_by_meaning,
    list_lemmas,
    restore_accents,
    select_sense,
)
from dev.fake_model.spanish.text import capitalize_first, remove_accents, split_words
from ojeada.enums import NativeLanguage
from ojeada.teaching.learner import Scene
from ojeada.tutor.tasks import ChatInput, ChatOutput, TurnInput, TurnOutput, UtteranceOutput

_TRANSLATION_QUESTION = re.compile(
    r"(?:how (?:do \w+|to) say|spanish (?:word )?for|c[oó]mo se dice|comment (?:dit on|dire)) "
    r"(?:(?:an?|the|une?|l[ae]) )?(.+?)(?: in spanish| en espa\w+)?$"
)
_MEANING_QUESTION = re.compile(
    r"(?:what does(?= .+ mean)|meaning of|qu[eé] significa|que (?:veut dire|signifie)) "
    r"(?:the word )?(.+?)(?: mean.*)?$"
)
_SHORT_QUESTION = re.compile(r"what (?:is|s) (?:(?:an?|el|la) )?(\w+)")


def _fill_template(template: Utterance, sense: Sense, language: NativeLanguage) -> Utterance:
    values = {"spanish": sense.display_text, "meaning": sense.get_translation(language)}
    return Utterance(
        text=capitalize_first(template.text.format(**values)),
        translation=capitalize_first(template.translation.format(**values)),
    )


def _answer_word_question(text: str, language: NativeLanguage) -> Utterance | None:
    words = " ".join(split_words(text))
    if question := _TRANSLATION_QUESTION.search(words):
        template, sense = SCRIPT.word_translation, find_sense_by_meaning(question[1])
    elif question := _MEANING_QUESTION.search(words):
        template, sense = SCRIPT.word_meaning, select_sense(restore_accents(question[1]))
    elif (question := _SHORT_QUESTION.fullmatch(words)) and (sense := select_sense(question[1])):
        template = SCRIPT.word_meaning
    else:
        return None
    return _fill_template(template, sense, language) if sense else SCRIPT.unknown_word


def _find_subjects(text: str) -> list[Subject]:
    lemmas = list_lemmas(text) if is_spanish(text) else set()
    return [subject for subject in SCRIPT.subjects if subject.lemmas & lemmas]


def _list_comments(
    document: TurnInput | ChatInput, scene: Scene | None, band: Band
) -> Iterator[Utterance]:
    """Yield reactions to a Spanish statement, the most specific first."""
    yield from (subject.comment for subject in _find_subjects(document.text))
    if scene and band == "A":
        for noun in list_mentioned_objects(scene, document.text)[:1]:
            if sense := select_sense(noun):
                yield _fill_template(SCRIPT.noun_praise, sense, document.learner.native_language)
    yield from SCRIPT.bands[band].acknowledgements


def _select_unused(candidates: list[Utterance], document: TurnInput | ChatInput) -> Utterance:
    """Return the first candidate that the tutor has not said, else the least recently said."""
    transcript = " ".join(message.text for message in document.history if message.role == "tutor")
    return min(candidates, key=lambda candidate: transcript.rfind(candidate.text))


def _select_reaction(document: TurnInput | ChatInput, scene: Scene | None, band: Band) -> Utterance:
    if answer := _answer_word_question(document.text, document.learner.native_language):
        return answer
    plain_text = remove_accents(" ".join(split_words(document.text)))
    for response in SCRIPT.responses:
        if re.search(response.pattern, plain_text):
            return response.answer
    if document.text.rstrip().endswith("?") and not plain_text.endswith(" y tu"):
        return SCRIPT.unknown_answer
    if not is_spanish(document.text):
        return SCRIPT.spanish_request
    return _select_unused(list(_list_comments(document, scene, band)), document)


def _join_reply(reaction: Utterance, continuation: Utterance) -> UtteranceOutput:
    return UtteranceOutput(
        text=f"{reaction.text} {continuation.text}",
        translation=f"{reaction.translation} {continuation.translation}",
        starters=continuation.starters,
    )


def answer_turn(document: TurnInput) -> TurnOutput:
    band = get_band(document.learner.level)
    script = SCRIPT.bands[band]
    questions = select_lesson(document.scene, document.learner.level).questions + script.questions
    continuation = (
        script.farewell if document.is_final_turn else _select_unused(questions, document)
    )
    reaction = _select_reaction(document, document.scene, band)
    is_request_too_late = document.is_final_turn and reaction is SCRIPT.spanish_request
    reply = continuation.to_output() if is_request_too_late else _join_reply(reaction, continuation)
    return TurnOutput(**assess_answer(document.text, band).model_dump(), reply=reply)


def _find_better_version(text: str) -> str | None:
    if not is_spanish(text):
        return None
    better_version = rephrase_text(correct_text(text).text)
    return better_version if split_words(better_version) != split_words(text) else None


def answer_chat(document: ChatInput) -> ChatOutput:
    band = get_band(document.learner.level)
    mentions_photo = "foto" in list_lemmas(document.text)
    last_photo = document.last_photo if mentions_photo else None
    scene = document.lesson.scene if document.lesson else last_photo
    questions = [
        *(select_lesson(scene, document.learner.level).questions if scene else []),
        *(
            question
            for subject in _find_subjects(document.text)
            for question in (subject.questions[:1] if band == "A" else subject.questions[::-1])
        ),
        *SCRIPT.bands[band].questions,
    ]
    reaction = _select_reaction(document, scene, band)
    return ChatOutput(
        better_version=_find_better_version(document.text),
        reply=_join_reply(reaction, _select_unused(questions, document)),
    )
