"""A model and speech server at the HTTP level, whose answers each test scripts."""

import asyncio
import json
from collections import defaultdict, deque

import httpx

from tests.pipeline.outputs import DEFAULT_OUTPUTS

SPEECH = "speech"


def build_completion(content, finish_reason="stop", refusal=None):
    message = {"content": content, "refusal": refusal}
    usage = {"prompt_tokens": 100, "completion_tokens": 10}
    choices = [{"message": message, "finish_reason": finish_reason}]
    return httpx.Response(200, json={"choices": choices, "usage": usage})


def build_server_error():
    return httpx.Response(500, text="<html>Oops</html>", headers={"Retry-After": "0"})


class Gate:
    """Holds the requests of one task until it is opened."""

    def __init__(self):
        self.opened = asyncio.Event()
        self.arrivals = asyncio.Semaphore(0)

    async def wait_for_requests(self, request_count=1):
        for _ in range(request_count):
            await self.arrivals.acquire()

    def open(self):
        self.opened.set()


class ScriptedModel:
    def __init__(self):
        self.requests = defaultdict(list)
        self._answers = defaultdict(deque)
        self._gates = {}

    def create_http_client(self):
        return httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request))

    def queue_answers(self, task_name, *answers):
        """Each answer is an output dict, an httpx.Response or an exception to raise."""
        self._answers[task_name].extend(answers)

    def fail_next_call(self, task_name):
        self.queue_answers(task_name, build_server_error(), build_server_error())

    def hold_requests(self, task_name):
        return self._gates.setdefault(task_name, Gate())

    def count_requests(self, task_name):
        return len(self.requests[task_name])

    def get_last_document(self, task_name):
        return _parse_document(self.requests[task_name][-1])

    def get_last_prompt(self, task_name):
        return self.requests[task_name][-1]["messages"][0]["content"]

    async def _handle_request(self, request):
        body = json.loads(request.content)
        is_speech = request.url.path.endswith("/audio/speech")
        task_name = SPEECH if is_speech else body["response_format"]["json_schema"]["name"]
        self.requests[task_name].append(body)
        if gate := self._gates.get(task_name):
            gate.arrivals.release()
            await gate.opened.wait()
        if self._answers[task_name]:
            answer = self._answers[task_name].popleft()
        elif is_speech:
            audio = f"{body['voice']}:{body['input']}"
            answer = httpx.Response(200, content=audio, headers={"Content-Type": "audio/mpeg"})
        else:
            answer = DEFAULT_OUTPUTS[task_name](_parse_document(body))
        if isinstance(answer, Exception):
            raise answer
        return build_completion(json.dumps(answer)) if isinstance(answer, dict) else answer


def _parse_document(body):
    content = body["messages"][1]["content"]
    return json.loads(content if isinstance(content, str) else content[0]["text"])
