"""A topic's full content, in the learner's native language."""

from sqlmodel.ext.asyncio.session import AsyncSession

from ojeada.accounts.models import User
from ojeada.context import AppContext
from ojeada.dictionary.tasks import TranslationSource
from ojeada.dictionary.translation import translate_texts
from ojeada.photos.analysis import format_noun
from ojeada.photos.models import Photo
from ojeada.photos.schemas import PhotoAnalysis, PhotoObject
from ojeada.topics.models import Topic
from ojeada.topics.schemas import TopicContent, TopicDetail, TopicSentence, TopicWord
from ojeada.topics.service import build_topic_summary

TranslatedItem = PhotoObject | TopicWord | TopicSentence


async def build_topic_detail(
    context: AppContext, session: AsyncSession, user: User, topic: Topic
) -> TopicDetail:
    """Raise a ModelError if a built-in topic needs a translation that the model fails to give.

    A custom topic is private, so it stays out of the shared translation cache and keeps the
    language that it was generated in.
    """
    photo = await session.get(Photo, topic.photo_id) if topic.photo_id else None
    detail = TopicDetail(
        **dict(build_topic_summary(topic, photo)),
        language=topic.language,
        photo_objects=PhotoAnalysis.model_validate(photo.analysis).objects if photo else [],
        content=TopicContent.model_validate(topic.content) if topic.content else None,
    )
    if not detail.is_custom:
        # Releases the connection before the model calls.
        await session.commit()
        await _translate_in_place(context, user, detail)
    return detail


async def _translate_in_place(context: AppContext, user: User, detail: TopicDetail) -> None:
    detail.language = user.effective_profile.native_language
    items = _list_translated_items(detail)
    sources = [
        TranslationSource(english=item.translation, spanish=_get_spanish_text(item))
        for item in items
    ]
    translations = await translate_texts(context, user, sources, detail.language)
    for item, translation in zip(items, translations, strict=True):
        item.translation = translation


def _list_translated_items(detail: TopicDetail) -> list[TranslatedItem]:
    items: list[TranslatedItem] = [*detail.photo_objects]
    if detail.content:
        items += [*detail.content.words, *detail.content.phrases]
        for story in detail.content.stories:
            items += [story.title, *story.sentences]
    return items


def _get_spanish_text(item: TranslatedItem) -> str:
    return item.text if isinstance(item, TopicSentence) else format_noun(item)
