"""The built-in topics. Each is `content/<slug>.json` with its photo, `content/<slug>.jpg`."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid5

from ojeada.enums import Goal, Interest
from ojeada.photos.schemas import PhotoAnalysis
from ojeada.topics.schemas import TopicContent

CONTENT_DIRECTORY = Path(__file__).parent / "content"
# Ids derive from slugs, so they are equal in every database. Renaming a file creates a new topic.
ID_NAMESPACE = UUID("6f0c6f1e-52c4-4d0b-9a57-3f1d8e7b2a64")


class TopicDefinition(TopicContent):
    """The schema of a content file. Its translations are English."""

    title: str
    spanish_title: str
    description: str
    is_free: bool
    display_order: int
    goals: list[Goal]
    interests: list[Interest]
    photo: PhotoAnalysis


@dataclass(frozen=True)
class BuiltInTopic:
    id: UUID
    definition: TopicDefinition
    jpeg: bytes


def load_built_in_topics() -> list[BuiltInTopic]:
    return [
        BuiltInTopic(
            id=uuid5(ID_NAMESPACE, path.stem),
            definition=TopicDefinition.model_validate_json(path.read_bytes()),
            jpeg=path.with_suffix(".jpg").read_bytes(),
        )
        for path in sorted(CONTENT_DIRECTORY.glob("*.json"))
    ]
