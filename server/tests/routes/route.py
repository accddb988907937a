"""A valid request to one operation of the OpenAPI file."""

import json
import re
from dataclasses import dataclass, field, replace
from string import Template
from urllib.parse import quote, urlencode

from dev.settings import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Route:
    """`refusals` has the expected status of each caller whose request must fail."""

    name: str
    refusals: dict
    path: dict = field(default_factory=dict)
    body: dict | None = None
    query: dict = field(default_factory=dict)

    def __str__(self):
        return self.name

    @property
    def method(self):
        return self.name.split()[0]

    @property
    def success_status(self):
        return next(int(status) for status in OPERATIONS[self.name]["responses"] if status.startswith("2"))

    def list_parameters(self):
        """Return the location and name of each path parameter, query parameter and body field."""
        operation = OPERATIONS[self.name]
        parameters = [(parameter["in"], parameter["name"]) for parameter in operation.get("parameters", [])]
        if "requestBody" in operation:
            reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
            schema = OPENAPI_DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
            parameters += [("body", name) for name in schema["properties"]]
        return parameters

    def list_id_variables(self):
        return sorted(set(re.findall(r"\$(\w+_id)", json.dumps([self.path, self.query, self.body]))))

    def replace_parameter(self, location, name, value):
        return replace(self, **{location: getattr(self, location) | {name: value}})

    def create_request(self, variables):
        """Return the arguments of the test client's `open`."""
        template = Template(json.dumps([self.path, self.query, self.body]))
        path, query, body = json.loads(template.safe_substitute(variables))
        segments = {name: quote(_encode_value(value), safe="") for name, value in path.items()}
        return {
            "method": self.method,
            "path": self.name.split()[1].format(**segments),
            "query_string": urlencode({name: _encode_value(value) for name, value in query.items()}),
            "data": None if body is None else json.dumps(body),
            "content_type": "application/json",
        }


def _encode_value(value):
    return (value if isinstance(value, str) else json.dumps(value)).encode(errors="surrogatepass")
