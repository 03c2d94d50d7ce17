import re

from dev.fake_model.content_files import read_table
from dev.fake_model.samples import SampleGap, SampleSentence, get_band, select_lesson
from dev.fake_model.script import SCRIPT
from dev.fake_model.spanish.lexicon import get_sense
from ojeada.enums import NativeLanguage
from ojeada.lessons.tasks import (
    GapFillOutput,
    GapItemOutput,
    LessonInput,
    ReadingOutput,
    SentenceOutput,
    SpeakingOutput,
)
from ojeada.tutor.tasks import UtteranceOutput

_TIPS = {row["id"]: row for row in read_table("tips.txt")}


def _build_gap_item(gap: SampleGap, language: NativeLanguage) -> GapItemOutput:
    before, answer_list, after = re.split(r"[\[\]]", gap.sentence)
    answers = answer_list.split("/")
    return GapItemOutput(
        sentence=f"{before}___{after}",
        answers=answers,
        distractors=gap.distractors,
        hint=gap.hint or get_sense(answers[0]).get_translation(language),
        translation=gap.translation,
    )


def _build_sentence(sample: SampleSentence) -> SentenceOutput:
    tip = _TIPS[sample.tip]
    return SentenceOutput(
        sentence=sample.sentence,
        other_orders=sample.other_orders,
        translation=sample.translation,
        tip_title=tip["title"],
        tip=tip["text"],
    )


def _build_describe_task(document: LessonInput) -> UtteranceOutput:
    template = SCRIPT.bands[get_band(document.learner.level)].describe
    noun = document.scene.objects[0]
    return UtteranceOutput(
        text=template.text.format(noun=noun),
        translation=template.translation.format(noun=noun),
        starters=template.starters,
    )


def write_gap_fill(document: LessonInput) -> GapFillOutput:
    gaps = select_lesson(document.scene, document.learner.level).gaps
    language = document.learner.native_language
    return GapFillOutput(items=[_build_gap_item(gap, language) for gap in gaps])


def write_reading(document: LessonInput) -> ReadingOutput:
    return select_lesson(document.scene, document.learner.level).reading


def write_speaking(document: LessonInput) -> SpeakingOutput:
    lesson = select_lesson(document.scene, document.learner.level)
    return SpeakingOutput(
        sentences=[_build_sentence(sample) for sample in lesson.sentences],
        describe=_build_describe_task(document),
        opener=lesson.questions[0].to_output(),
    )
