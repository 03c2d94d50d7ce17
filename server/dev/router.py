from uuid import UUID

from fastapi import APIRouter

from dev.fake_mail import FileMailSender
from dev.learners import LearnerOptions, create_learner
from ojeada.context import Context
from ojeada.mail import Mail
from ojeada.schemas import ApiModel


class LearnerCredentials(ApiModel):
    email: str
    password: str
    token: str
    user_id: UUID


def create_dev_router(mail_sender: FileMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/learners", status_code=201)
    async def create_sample_learner(
        options: LearnerOptions, context: Context
    ) -> LearnerCredentials:
        learner = await create_learner(context, options)
        return LearnerCredentials(
            email=learner.email, password=learner.password, token=learner.token, user_id=learner.id
        )

    @router.get("/mail")
    def list_mails(to: str) -> list[Mail]:
        return mail_sender.list_mails(to.strip().lower())

    return router
