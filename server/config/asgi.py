from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from creasebook.common.asgi import BoundedBodyMiddleware

http_application = BoundedBodyMiddleware(get_asgi_application())

# The consumer imports models, which requires the app registry that get_asgi_application has just loaded.
from creasebook.notifications.consumers import ChangeNotificationConsumer  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": ChangeNotificationConsumer.as_asgi()})
