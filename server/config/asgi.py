from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from creasebook.common.asgi import BoundedBodyMiddleware

http_application = BoundedBodyMiddleware(get_asgi_application())

# The consumer imports models, which requires the app registry that get_asgi_application has just loaded.
from creasebook.notifications.consumers import ChangeNotificationConsumer  # noqa: E402

websocket_application = URLRouter([path("ws", ChangeNotificationConsumer.as_asgi())])

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
