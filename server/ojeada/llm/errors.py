from ojeada.errors import ApiError


class ModelError(ApiError):
    status_code = 502
    code = "model_failed"
    message = "Your tutor couldn't answer just now. Please try again."


class ModelTimeoutError(ModelError):
    status_code = 504
    code = "model_timeout"
    message = "Your tutor took too long to answer. Please try again."


class ModelRefusalError(ModelError):
    status_code = 422
    code = "model_refused"
    message = "Your tutor can't help with that. Please try something else."
