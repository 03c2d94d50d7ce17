"""Routes a request to the function that answers its task."""

from collections.abc import Callable

from dev.fake_model.answers import assessment, conversation, dictionary, lesson, photo, topic
from dev.fake_model.protocol import CompletionRequest
from ojeada.dictionary.tasks import DICTIONARY_TASK, TRANSLATION_TASK
from ojeada.lessons.tasks import GAP_FILL_TASK, READING_TASK, SPEAKING_TASK
from ojeada.llm.task import InputT, ModelOutput, ModelTask, OutputT
from ojeada.photos.tasks import PHOTO_ANALYSIS_TASK
from ojeada.topics.tasks import TOPIC_PHRASES_TASK, TOPIC_STORIES_TASK, TOPIC_WORDS_TASK
from ojeada.tutor.tasks import CHAT_TASK, CORRECTION_TASK, TURN_TASK

Handler = Callable[[CompletionRequest], ModelOutput]


def _bind_task(
    task: ModelTask[InputT, OutputT], answer: Callable[[InputT], OutputT]
) -> tuple[str, Handler]:
    return task.name, lambda request: answer(task.input_type.model_validate_json(request.text))


def _analyze_photo(request: CompletionRequest) -> ModelOutput:
    document = PHOTO_ANALYSIS_TASK.input_type.model_validate_json(request.text)
    return photo.analyze_photo(document, request.decode_image())


HANDLERS: dict[str, Handler] = dict(
    [
        (PHOTO_ANALYSIS_TASK.name, _analyze_photo),
        _bind_task(GAP_FILL_TASK, lesson.write_gap_fill),
        _bind_task(READING_TASK, lesson.write_reading),
        _bind_task(SPEAKING_TASK, lesson.write_speaking),
        _bind_task(CORRECTION_TASK, assessment.correct_description),
        _bind_task(TURN_TASK, conversation.answer_turn),
        _bind_task(CHAT_TASK, conversation.answer_chat),
        _bind_task(DICTIONARY_TASK, dictionary.look_up_forms),
        _bind_task(TRANSLATION_TASK, dictionary.translate_sources),
        _bind_task(TOPIC_WORDS_TASK, topic.write_topic_words),
        _bind_task(TOPIC_PHRASES_TASK, topic.write_topic_phrases),
        _bind_task(TOPIC_STORIES_TASK, topic.write_topic_stories),
    ]
)
