from django.urls import path

from creasebook.sharing import views

urlpatterns = [
    path("shares", views.ShareLinkListView.as_view()),
    path("shares/redeem", views.RedemptionView.as_view()),
    path("shares/<uuid:pk>", views.ShareLinkView.as_view()),
]
