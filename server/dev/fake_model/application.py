from fastapi import APIRouter, FastAPI


class FakeModel:
    """`application` serves the model protocol under /v1; `router` joins the API as /dev/model."""

    def __init__(self) -> None:
        self.application = FastAPI()
        self.router = APIRouter(prefix="/dev/model")
