from pydantic import BaseModel

from porchlight.guides.models import Guide
from porchlight.schemas import ResponseModel


class GuidePath(BaseModel):
    guide: Guide


class GuideProgressResponse(ResponseModel):
    guide: Guide
    completed: bool


class GuideListResponse(ResponseModel):
    items: list[GuideProgressResponse]
