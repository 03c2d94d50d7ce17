from tests.pipeline.fixtures import context, model

__all__ = ["context", "model"]
