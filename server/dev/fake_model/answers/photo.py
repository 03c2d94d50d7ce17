from dev.fake_model.photo_matching import identify_scene
from dev.fake_model.samples import SampleObject, load_scenes
from dev.fake_model.spanish.lexicon import get_sense
from ojeada.enums import NativeLanguage
from ojeada.photos.tasks import ObjectOutput, PhotoAnalysisOutput
from ojeada.teaching.learner import LearnerInput

UNSAFE_ANALYSIS = PhotoAnalysisOutput(status="unsafe", title="", description="", objects=[])


def _build_object(sample: SampleObject, language: NativeLanguage) -> ObjectOutput:
    sense = get_sense(sample.lemma, sample.meaning)
    return ObjectOutput(
        lemma=sense.lemma,
        article=sense.article,
        gender=sense.gender,
        translation=sense.get_translation(language),
        example=sample.example,
        position=sample.position,
    )


def build_analysis(scene_name: str, language: NativeLanguage) -> PhotoAnalysisOutput:
    scene = load_scenes()[scene_name]
    objects = [_build_object(sample, language) for sample in scene.objects]
    return PhotoAnalysisOutput(
        status="ok", title=scene.title, description=scene.description, objects=objects
    )


def analyze_photo(document: LearnerInput, jpeg: bytes) -> PhotoAnalysisOutput:
    scene_name = identify_scene(jpeg)
    if scene_name is None:
        return PhotoAnalysisOutput(status="no_objects", title="", description="", objects=[])
    return build_analysis(scene_name, document.learner.native_language)
