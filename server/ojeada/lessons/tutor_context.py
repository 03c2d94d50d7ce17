"""What the tutor is told about a lesson when it corrects, converses or chats."""

from ojeada.accounts.models import User
from ojeada.lessons.models import Lesson, Step
from ojeada.lessons.queries import get_content, get_scene
from ojeada.lessons.schemas import ConversationTurn, LessonContent
from ojeada.teaching.learner import LearnerContext, build_learner_context
from ojeada.tutor.tasks import ChatLesson, CorrectionInput, HistoryMessage, TurnInput


def build_correction_input(user: User, lesson: Lesson, text: str) -> CorrectionInput:
    return CorrectionInput(
        learner=_build_lesson_learner(user, lesson),
        scene=get_scene(lesson),
        task=get_content(lesson).describe.text,
        text=text,
    )


def build_turn_input(user: User, lesson: Lesson, text: str) -> TurnInput:
    content = get_content(lesson)
    return TurnInput(
        learner=_build_lesson_learner(user, lesson),
        scene=get_scene(lesson),
        history=_list_conversation(lesson, content),
        text=text,
        is_final_turn=len(lesson.turns) + 1 == content.turn_count,
    )


def build_chat_lesson(lesson: Lesson) -> ChatLesson:
    step = Step(lesson.current_step)
    material = _list_material(lesson, get_content(lesson), step) if lesson.content else []
    return ChatLesson(scene=get_scene(lesson), current_step=step.name.lower(), material=material)


def _build_lesson_learner(user: User, lesson: Lesson) -> LearnerContext:
    """A lesson is scored at the level that it was written for, even if the profile has changed."""
    return build_learner_context(user).model_copy(update={"level": lesson.level})


def _list_conversation(lesson: Lesson, content: LessonContent) -> list[HistoryMessage]:
    messages = [HistoryMessage(role="tutor", text=content.opener.text)]
    for turn in map(ConversationTurn.model_validate, lesson.turns):
        messages.append(HistoryMessage(role="learner", text=turn.original))
        messages.append(HistoryMessage(role="tutor", text=turn.reply.text))
    return messages


def _list_material(lesson: Lesson, content: LessonContent, step: Step) -> list[str]:
    match step:
        case Step.GAP_FILL:
            return [f"{item.before}___{item.after}" for item in content.gap_fill]
        case Step.READING:
            return [content.reading.text, *(item.question for item in content.reading.questions)]
        case Step.SENTENCES:
            return [item.sentence for item in content.sentences]
        case Step.DESCRIBE:
            return [content.describe.text]
        case Step.CONVERSATION:
            return [message.text for message in _list_conversation(lesson, content)]
