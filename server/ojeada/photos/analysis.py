from ojeada.dictionary.schemas import WordSense
from ojeada.enums import PartOfSpeech
from ojeada.llm.client import ModelClient
from ojeada.llm.errors import ModelRefusalError
from ojeada.photos.errors import NoObjectsError, UnsafePhotoError
from ojeada.photos.schemas import PhotoAnalysis, PhotoObject
from ojeada.photos.tasks import PHOTO_ANALYSIS_TASK, PhotoAnalysisOutput
from ojeada.teaching.learner import LearnerContext, LearnerInput, Scene


async def analyze_photo(model: ModelClient, learner: LearnerContext, jpeg: bytes) -> PhotoAnalysis:
    """Return the photo's words, or raise UnsafePhotoError, NoObjectsError or a ModelError."""
    try:
        output = await model.generate(PHOTO_ANALYSIS_TASK, LearnerInput(learner=learner), jpeg)
    except ModelRefusalError:
        raise UnsafePhotoError from None
    if output.status == "unsafe":
        raise UnsafePhotoError
    if output.status == "no_objects":
        raise NoObjectsError
    return build_photo_analysis(output)


def build_photo_analysis(output: PhotoAnalysisOutput) -> PhotoAnalysis:
    return PhotoAnalysis(
        status="ok",
        title=output.title,
        description=output.description,
        objects=[
            PhotoObject(part_of_speech=PartOfSpeech.NOUN, **item.model_dump())
            for item in output.objects
        ],
    )


def format_noun(item: WordSense) -> str:
    return f"{item.article} {item.lemma}" if item.article else item.lemma


def build_scene(analysis: PhotoAnalysis) -> Scene:
    return Scene(
        title=analysis.title,
        description=analysis.description,
        objects=[format_noun(item) for item in analysis.objects],
    )
